CREATE TYPE "public"."attempt_status" AS ENUM('inProgress', 'submitted', 'autoSubmitted');--> statement-breakpoint
CREATE TYPE "public"."submit_reason" AS ENUM('manual', 'deadline', 'backgroundLimit');--> statement-breakpoint
CREATE TYPE "public"."code_purpose" AS ENUM('signUp', 'passwordReset', 'identifierChange', 'staffSignIn', 'staffPasswordReset');--> statement-breakpoint
CREATE TYPE "public"."enrolment_status" AS ENUM('enrolled', 'started', 'submitted', 'absent', 'resultPublished');--> statement-breakpoint
CREATE TYPE "public"."marking_rule" AS ENUM('acceptOptions', 'marksToAll', 'dropped');--> statement-breakpoint
CREATE TYPE "public"."notice_kind" AS ENUM('announcement', 'resultPublished', 'resultRevised', 'sessionRescheduled', 'sessionCancelled');--> statement-breakpoint
CREATE TYPE "public"."paper_kind" AS ENUM('sample', 'mock', 'exam');--> statement-breakpoint
CREATE TYPE "public"."question_skill" AS ENUM('recall', 'application', 'reasoning');--> statement-breakpoint
CREATE TYPE "public"."deletion_scope" AS ENUM('student', 'account');--> statement-breakpoint
CREATE TYPE "public"."deletion_status" AS ENUM('pending', 'completed', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."proctor_event_type" AS ENUM('snapshot', 'referencePhoto', 'noFace', 'multipleFaces', 'loudAudio', 'appBackgrounded', 'cameraLost', 'deviceChanged');--> statement-breakpoint
CREATE TYPE "public"."review_verdict" AS ENUM('cleared', 'disqualified');--> statement-breakpoint
CREATE TYPE "public"."push_channel" AS ENUM('webPush', 'apns');--> statement-breakpoint
CREATE TYPE "public"."push_language" AS ENUM('en', 'hi');--> statement-breakpoint
CREATE TYPE "public"."certificate_award" AS ENUM('participation', 'merit');--> statement-breakpoint
CREATE TYPE "public"."result_request_kind" AS ENUM('preview', 'republication');--> statement-breakpoint
CREATE TYPE "public"."staff_role" AS ENUM('administrator', 'author', 'reviewer');--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"identifier" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "accounts_identifier_unique" UNIQUE("identifier")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"student_id" uuid,
	"paper_id" uuid NOT NULL,
	"enrolment_id" uuid,
	"started_at" timestamp (3) with time zone NOT NULL,
	"deadline" timestamp (3) with time zone NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"finalized_at" timestamp (3) with time zone,
	"reopened_at" timestamp (3) with time zone,
	"late_upload_at" timestamp (3) with time zone,
	"status" "attempt_status" DEFAULT 'inProgress' NOT NULL,
	"submit_reason" "submit_reason",
	"time_used_sec" integer,
	"closed_sec" integer DEFAULT 0 NOT NULL,
	"background_count" integer DEFAULT 0 NOT NULL,
	"score" numeric(9, 2),
	"device_id" text,
	"device_model" text,
	"question_indexes" smallint[],
	CONSTRAINT "attempts_enrolmentId_unique" UNIQUE("enrolment_id")
);
--> statement-breakpoint
CREATE TABLE "earlier_answers" (
	"attempt_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"chosen_index" smallint,
	CONSTRAINT "earlier_answers_attempt_id_question_id_pk" PRIMARY KEY("attempt_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "replaced_devices" (
	"attempt_id" uuid NOT NULL,
	"device_id" text NOT NULL,
	"device_model" text,
	"replaced_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "replaced_devices_attempt_id_device_id_pk" PRIMARY KEY("attempt_id","device_id")
);
--> statement-breakpoint
CREATE TABLE "responses" (
	"attempt_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"time_spent_sec" integer NOT NULL,
	"chosen_index" smallint,
	"marked_for_review" boolean NOT NULL,
	CONSTRAINT "responses_attempt_id_question_id_pk" PRIMARY KEY("attempt_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"staff_id" uuid,
	"action" text NOT NULL,
	"target_id" uuid,
	"student_id" uuid,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "account_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"device_id" text,
	"is_persistent" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "code_challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"purpose" "code_purpose" NOT NULL,
	"identifier" text NOT NULL,
	"account_id" uuid,
	"password_hash" text,
	"code_hash" text NOT NULL,
	"try_count" integer NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "known_devices" (
	"account_id" uuid NOT NULL,
	"device_id" text NOT NULL,
	"signed_in_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "known_devices_account_id_device_id_pk" PRIMARY KEY("account_id","device_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"generation" integer NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"superseded_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "enrolments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid,
	"session_id" uuid NOT NULL,
	"status" "enrolment_status" DEFAULT 'enrolled' NOT NULL,
	"extra_minutes" integer DEFAULT 0 NOT NULL,
	"class_level" smallint,
	"school" text,
	"city" text,
	"state" text,
	"school_key" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "enrolments_student_session_unique" UNIQUE("student_id","session_id")
);
--> statement-breakpoint
CREATE TABLE "exam_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"exam_id" uuid NOT NULL,
	"class_level" smallint NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"window_minutes" integer DEFAULT 15 NOT NULL,
	"duration_minutes" integer NOT NULL,
	"extra_minutes" integer DEFAULT 0 NOT NULL,
	"enrolment_closes_at" timestamp (3) with time zone NOT NULL,
	"results_at" timestamp (3) with time zone NOT NULL,
	"proctored" boolean NOT NULL,
	"results_held" boolean DEFAULT false NOT NULL,
	"results_published_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "exams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"title" text NOT NULL,
	"subject" text NOT NULL,
	"min_class" smallint NOT NULL,
	"max_class" smallint NOT NULL,
	"description" text NOT NULL,
	"display_order" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "exams_display_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	CONSTRAINT "exams_code_unique" UNIQUE("code"),
	CONSTRAINT "exams_class_range" CHECK (1 <= "exams"."min_class" and "exams"."min_class" <= "exams"."max_class" and "exams"."max_class" <= 10)
);
--> statement-breakpoint
CREATE TABLE "syllabi" (
	"exam_id" uuid NOT NULL,
	"class_level" smallint NOT NULL,
	"sections" jsonb NOT NULL,
	CONSTRAINT "syllabi_exam_id_class_level_pk" PRIMARY KEY("exam_id","class_level")
);
--> statement-breakpoint
CREATE TABLE "key_corrections" (
	"question_id" uuid PRIMARY KEY NOT NULL,
	"rule" "marking_rule" NOT NULL,
	"accepted_indexes" smallint[],
	"reason" text NOT NULL,
	"corrected_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notice_reads" (
	"student_id" uuid NOT NULL,
	"notice_id" uuid NOT NULL,
	"read_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notice_reads_student_id_notice_id_pk" PRIMARY KEY("student_id","notice_id")
);
--> statement-breakpoint
CREATE TABLE "notice_recipients" (
	"student_id" uuid NOT NULL,
	"notice_id" uuid NOT NULL,
	CONSTRAINT "notice_recipients_student_id_notice_id_pk" PRIMARY KEY("student_id","notice_id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "notices_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"kind" "notice_kind" DEFAULT 'announcement' NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"hindi" jsonb,
	"exam_id" uuid,
	"class_level" smallint,
	"session_id" uuid,
	"result_version_id" uuid,
	"published_at" timestamp (3) with time zone NOT NULL,
	"push_queued_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "content_imports" (
	"key" text PRIMARY KEY NOT NULL,
	"imported_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "paper_sections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"paper_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"marks_correct" numeric(9, 2),
	"marks_wrong" numeric(9, 2),
	"advice" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "papers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"exam_id" uuid NOT NULL,
	"session_id" uuid,
	"kind" "paper_kind" NOT NULL,
	"class_level" smallint NOT NULL,
	"title" text NOT NULL,
	"marks_correct" numeric(9, 2) NOT NULL,
	"marks_wrong" numeric(9, 2) NOT NULL,
	"duration_minutes" integer,
	"shuffle_questions" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"settings_version" integer DEFAULT 1 NOT NULL,
	"published_at" timestamp (3) with time zone,
	"frozen_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "papers_sessionId_unique" UNIQUE("session_id"),
	CONSTRAINT "papers_marks_sign" CHECK ("papers"."marks_correct" > 0 and "papers"."marks_wrong" <= 0)
);
--> statement-breakpoint
CREATE TABLE "question_images" (
	"id" text PRIMARY KEY NOT NULL,
	"content_type" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"bytes" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"paper_id" uuid NOT NULL,
	"section_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"text" text NOT NULL,
	"options" text[] NOT NULL,
	"correct_index" smallint NOT NULL,
	"explanation" text DEFAULT '' NOT NULL,
	"topic" text,
	"skill" "question_skill",
	"image" jsonb,
	"option_images" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"formulas" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "questions_option_count" CHECK (cardinality("questions"."options") between 2 and 5),
	CONSTRAINT "questions_correct_index_range" CHECK ("questions"."correct_index" between 0 and cardinality("questions"."options") - 1)
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"scope" "deletion_scope" NOT NULL,
	"status" "deletion_status" DEFAULT 'pending' NOT NULL,
	"account_id" uuid,
	"student_id" uuid,
	"receipt_code" text NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "deletion_requests_receiptCode_unique" UNIQUE("receipt_code")
);
--> statement-breakpoint
CREATE TABLE "proctor_counters" (
	"attempt_id" uuid PRIMARY KEY NOT NULL,
	"last_flagged_at" timestamp (3) with time zone,
	"event_count" integer DEFAULT 0 NOT NULL,
	"file_count" integer DEFAULT 0 NOT NULL,
	"snapshot_count" integer DEFAULT 0 NOT NULL,
	"no_face_count" integer DEFAULT 0 NOT NULL,
	"multiple_faces_count" integer DEFAULT 0 NOT NULL,
	"loud_audio_count" integer DEFAULT 0 NOT NULL,
	"app_backgrounded_count" integer DEFAULT 0 NOT NULL,
	"camera_lost_count" integer DEFAULT 0 NOT NULL,
	"device_changed_count" integer DEFAULT 0 NOT NULL,
	"shares_account" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "proctor_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"attempt_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"type" "proctor_event_type" NOT NULL,
	"level" real,
	"device_model" text,
	"file_key" text
);
--> statement-breakpoint
CREATE TABLE "review_verdicts" (
	"attempt_id" uuid PRIMARY KEY NOT NULL,
	"verdict" "review_verdict" NOT NULL,
	"reason" text NOT NULL,
	"reviewer_id" uuid NOT NULL,
	"reviewed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shared_account_checks" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "snapshot_purges" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"completed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_deliveries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "push_deliveries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"notice_id" uuid NOT NULL,
	"account_session_id" uuid NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"try_count" smallint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_subscriptions" (
	"account_session_id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"channel" "push_channel" NOT NULL,
	"token" text NOT NULL,
	"keys" jsonb,
	"language" "push_language" NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "push_subscriptions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "attempt_results" (
	"attempt_id" uuid NOT NULL,
	"version_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"rank_national" integer,
	"rank_state" integer,
	"rank_class" integer,
	"cohort_size_state" integer,
	"cohort_size_class" integer,
	"correct" smallint NOT NULL,
	"wrong" smallint NOT NULL,
	"score" numeric(9, 2) NOT NULL,
	"percentile" numeric(10, 7),
	"state" text,
	"award" "certificate_award",
	"is_disqualified" boolean NOT NULL,
	"is_under_review" boolean NOT NULL,
	"is_changed" boolean NOT NULL,
	"revision" smallint NOT NULL,
	"previous_score" numeric(9, 2),
	"previous_rank_national" integer,
	"late_answers" jsonb,
	CONSTRAINT "attempt_results_attempt_id_version_id_pk" PRIMARY KEY("attempt_id","version_id")
);
--> statement-breakpoint
CREATE TABLE "certificates" (
	"code" text PRIMARY KEY NOT NULL,
	"student_id" uuid NOT NULL,
	"attempt_id" uuid NOT NULL,
	"revision" smallint NOT NULL,
	"student_name" text NOT NULL,
	"award" "certificate_award" NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "certificates_revision_unique" UNIQUE("attempt_id","revision","student_name")
);
--> statement-breakpoint
CREATE TABLE "mock_cohorts" (
	"paper_id" uuid PRIMARY KEY NOT NULL,
	"totals" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mock_results" (
	"attempt_id" uuid PRIMARY KEY NOT NULL,
	"max_score" numeric(9, 2) NOT NULL,
	"correct" smallint NOT NULL,
	"wrong" smallint NOT NULL,
	"is_first_attempt" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "question_results" (
	"version_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"rule" "marking_rule" NOT NULL,
	"accepted_indexes" smallint[] NOT NULL,
	"max_marks" numeric(9, 2) NOT NULL,
	"blank_marks" numeric(9, 2) NOT NULL,
	"option_marks" numeric(9, 2)[] NOT NULL,
	"correction_reason" text,
	"option_counts" integer[] NOT NULL,
	"option_score_sums" double precision[] NOT NULL,
	"time_spent_sec" double precision NOT NULL,
	"visitor_count" integer NOT NULL,
	CONSTRAINT "question_results_version_id_question_id_pk" PRIMARY KEY("version_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "resolved_mistakes" (
	"student_id" uuid NOT NULL,
	"attempt_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	CONSTRAINT "resolved_mistakes_student_id_attempt_id_question_id_pk" PRIMARY KEY("student_id","attempt_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "result_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"kind" "result_request_kind" NOT NULL,
	"staff_id" uuid NOT NULL,
	"reason" text
);
--> statement-breakpoint
CREATE TABLE "result_versions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"calculated_at" timestamp (3) with time zone NOT NULL,
	"published_at" timestamp (3) with time zone,
	"is_current" boolean DEFAULT false NOT NULL,
	"publisher_id" uuid,
	"reason" text,
	"max_score" numeric(9, 2) NOT NULL,
	"candidate_count" integer NOT NULL,
	"disqualified_count" integer NOT NULL,
	"under_review_count" integer NOT NULL,
	"score_counts" jsonb NOT NULL,
	"correct_count_variance" double precision NOT NULL,
	"changed_count" integer DEFAULT 0 NOT NULL,
	"score_raised_count" integer DEFAULT 0 NOT NULL,
	"score_lowered_count" integer DEFAULT 0 NOT NULL,
	"rank_changed_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "result_versions_session_version_unique" UNIQUE("session_id","version")
);
--> statement-breakpoint
CREATE TABLE "staff_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" "staff_role" NOT NULL,
	"password_hash" text,
	"invitation_token_hash" text,
	"invitation_expires_at" timestamp (3) with time zone,
	"deactivated_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "staff_members_email_unique" UNIQUE("email"),
	CONSTRAINT "staff_members_invitationTokenHash_unique" UNIQUE("invitation_token_hash")
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"staff_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "students" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"sequence_number" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "students_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"class_level" smallint NOT NULL,
	"school" text NOT NULL,
	"state" text NOT NULL,
	"city" text NOT NULL,
	"dob" date NOT NULL,
	"guardian_name" text NOT NULL,
	"notify_enabled" boolean DEFAULT true NOT NULL,
	"show_name_on_leaderboard" boolean DEFAULT false NOT NULL,
	"consent_version" text NOT NULL,
	"consented_at" timestamp (3) with time zone NOT NULL,
	"deletion_request_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "students_class_level_range" CHECK ("students"."class_level" between 1 and 10)
);
--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_paper_id_papers_id_fk" FOREIGN KEY ("paper_id") REFERENCES "public"."papers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_enrolment_id_enrolments_id_fk" FOREIGN KEY ("enrolment_id") REFERENCES "public"."enrolments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earlier_answers" ADD CONSTRAINT "earlier_answers_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replaced_devices" ADD CONSTRAINT "replaced_devices_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "responses" ADD CONSTRAINT "responses_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "account_sessions" ADD CONSTRAINT "account_sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "code_challenges" ADD CONSTRAINT "code_challenges_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "known_devices" ADD CONSTRAINT "known_devices_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_account_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."account_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrolments" ADD CONSTRAINT "enrolments_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrolments" ADD CONSTRAINT "enrolments_session_id_exam_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."exam_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_sessions" ADD CONSTRAINT "exam_sessions_exam_id_exams_id_fk" FOREIGN KEY ("exam_id") REFERENCES "public"."exams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "syllabi" ADD CONSTRAINT "syllabi_exam_id_exams_id_fk" FOREIGN KEY ("exam_id") REFERENCES "public"."exams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "key_corrections" ADD CONSTRAINT "key_corrections_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_reads" ADD CONSTRAINT "notice_reads_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_reads" ADD CONSTRAINT "notice_reads_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_recipients" ADD CONSTRAINT "notice_recipients_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_recipients" ADD CONSTRAINT "notice_recipients_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_exam_id_exams_id_fk" FOREIGN KEY ("exam_id") REFERENCES "public"."exams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_session_id_exam_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."exam_sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_result_version_id_result_versions_id_fk" FOREIGN KEY ("result_version_id") REFERENCES "public"."result_versions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paper_sections" ADD CONSTRAINT "paper_sections_paper_id_papers_id_fk" FOREIGN KEY ("paper_id") REFERENCES "public"."papers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "papers" ADD CONSTRAINT "papers_exam_id_exams_id_fk" FOREIGN KEY ("exam_id") REFERENCES "public"."exams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "papers" ADD CONSTRAINT "papers_session_id_exam_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."exam_sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_paper_id_papers_id_fk" FOREIGN KEY ("paper_id") REFERENCES "public"."papers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_section_id_paper_sections_id_fk" FOREIGN KEY ("section_id") REFERENCES "public"."paper_sections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proctor_counters" ADD CONSTRAINT "proctor_counters_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proctor_events" ADD CONSTRAINT "proctor_events_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_verdicts" ADD CONSTRAINT "review_verdicts_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_verdicts" ADD CONSTRAINT "review_verdicts_reviewer_id_staff_members_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_account_checks" ADD CONSTRAINT "shared_account_checks_session_id_exam_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."exam_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "snapshot_purges" ADD CONSTRAINT "snapshot_purges_session_id_exam_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."exam_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_subscriptions" ADD CONSTRAINT "push_subscriptions_account_session_id_account_sessions_id_fk" FOREIGN KEY ("account_session_id") REFERENCES "public"."account_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_subscriptions" ADD CONSTRAINT "push_subscriptions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt_results" ADD CONSTRAINT "attempt_results_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt_results" ADD CONSTRAINT "attempt_results_version_id_result_versions_id_fk" FOREIGN KEY ("version_id") REFERENCES "public"."result_versions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mock_cohorts" ADD CONSTRAINT "mock_cohorts_paper_id_papers_id_fk" FOREIGN KEY ("paper_id") REFERENCES "public"."papers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mock_results" ADD CONSTRAINT "mock_results_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_results" ADD CONSTRAINT "question_results_version_id_result_versions_id_fk" FOREIGN KEY ("version_id") REFERENCES "public"."result_versions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_results" ADD CONSTRAINT "question_results_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resolved_mistakes" ADD CONSTRAINT "resolved_mistakes_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_requests" ADD CONSTRAINT "result_requests_session_id_exam_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."exam_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_requests" ADD CONSTRAINT "result_requests_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_versions" ADD CONSTRAINT "result_versions_session_id_exam_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."exam_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_versions" ADD CONSTRAINT "result_versions_publisher_id_staff_members_id_fk" FOREIGN KEY ("publisher_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_sessions" ADD CONSTRAINT "staff_sessions_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "students" ADD CONSTRAINT "students_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "students" ADD CONSTRAINT "students_deletion_request_id_deletion_requests_id_fk" FOREIGN KEY ("deletion_request_id") REFERENCES "public"."deletion_requests"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attempts_student_index" ON "attempts" USING btree ("student_id","started_at");--> statement-breakpoint
CREATE INDEX "attempts_paper_index" ON "attempts" USING btree ("paper_id");--> statement-breakpoint
CREATE INDEX "attempts_reopened_index" ON "attempts" USING btree ("paper_id") WHERE "attempts"."reopened_at" is not null;--> statement-breakpoint
CREATE INDEX "attempts_in_progress_index" ON "attempts" USING btree ("deadline") WHERE "attempts"."status" = 'inProgress';--> statement-breakpoint
CREATE INDEX "audit_entries_staff_index" ON "audit_entries" USING btree ("staff_id","id");--> statement-breakpoint
CREATE INDEX "audit_entries_target_index" ON "audit_entries" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "audit_entries_student_index" ON "audit_entries" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "account_sessions_account_index" ON "account_sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "account_sessions_expiry_index" ON "account_sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "code_challenges_identifier_index" ON "code_challenges" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_superseded_index" ON "refresh_tokens" USING btree ("superseded_at");--> statement-breakpoint
CREATE INDEX "enrolments_session_index" ON "enrolments" USING btree ("session_id","status");--> statement-breakpoint
CREATE INDEX "enrolments_extended_index" ON "enrolments" USING btree ("session_id") WHERE "enrolments"."extra_minutes" > 0;--> statement-breakpoint
CREATE INDEX "exam_sessions_class_index" ON "exam_sessions" USING btree ("class_level","starts_at");--> statement-breakpoint
CREATE INDEX "paper_sections_paper_index" ON "paper_sections" USING btree ("paper_id");--> statement-breakpoint
CREATE INDEX "papers_class_index" ON "papers" USING btree ("class_level","exam_id");--> statement-breakpoint
CREATE INDEX "questions_paper_index" ON "questions" USING btree ("paper_id");--> statement-breakpoint
CREATE INDEX "questions_section_index" ON "questions" USING btree ("section_id");--> statement-breakpoint
CREATE INDEX "deletion_requests_account_index" ON "deletion_requests" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "deletion_requests_status_index" ON "deletion_requests" USING btree ("status","due_at");--> statement-breakpoint
CREATE INDEX "proctor_events_attempt_index" ON "proctor_events" USING btree ("attempt_id");--> statement-breakpoint
CREATE INDEX "push_deliveries_due_index" ON "push_deliveries" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "push_subscriptions_account_index" ON "push_subscriptions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "attempt_results_position_index" ON "attempt_results" USING btree ("version_id","position");--> statement-breakpoint
CREATE INDEX "attempt_results_national_top_index" ON "attempt_results" USING btree ("version_id","rank_national","position") WHERE "attempt_results"."rank_national" <= 100;--> statement-breakpoint
CREATE INDEX "attempt_results_state_top_index" ON "attempt_results" USING btree ("version_id","state","rank_state","position") WHERE "attempt_results"."rank_state" <= 100;--> statement-breakpoint
CREATE INDEX "attempt_results_late_index" ON "attempt_results" USING btree ("version_id") WHERE "attempt_results"."late_answers" is not null;--> statement-breakpoint
CREATE INDEX "certificates_student_index" ON "certificates" USING btree ("student_id");--> statement-breakpoint
CREATE UNIQUE INDEX "result_versions_current_index" ON "result_versions" USING btree ("session_id") WHERE "result_versions"."is_current";--> statement-breakpoint
CREATE INDEX "students_account_index" ON "students" USING btree ("account_id","sequence_number");--> statement-breakpoint
CREATE INDEX "students_sequence_index" ON "students" USING btree ("sequence_number");--> statement-breakpoint
CREATE INDEX "students_school_index" ON "students" USING btree ("state","school","city");--> statement-breakpoint
CREATE INDEX "students_deletion_request_index" ON "students" USING btree ("deletion_request_id") WHERE "students"."deletion_request_id" is not null;--> statement-breakpoint
CREATE VIEW "public"."question_markings" AS (
  select questions.id as question_id, questions.paper_id, questions.section_id, marking.rule, marking.accepted_indexes,
    case when marking.rule = 'dropped' then 0 else marking.marks_correct end as max_marks,
    case when marking.rule = 'marksToAll' then marking.marks_correct else 0 end as blank_marks,
    array[case
      when marking.rule = 'dropped' then 0
      when marking.rule = 'marksToAll' or 0 = any(marking.accepted_indexes) then marking.marks_correct
      else marking.marks_wrong
    end, case
      when marking.rule = 'dropped' then 0
      when marking.rule = 'marksToAll' or 1 = any(marking.accepted_indexes) then marking.marks_correct
      else marking.marks_wrong
    end, case
      when marking.rule = 'dropped' then 0
      when marking.rule = 'marksToAll' or 2 = any(marking.accepted_indexes) then marking.marks_correct
      else marking.marks_wrong
    end, case
      when marking.rule = 'dropped' then 0
      when marking.rule = 'marksToAll' or 3 = any(marking.accepted_indexes) then marking.marks_correct
      else marking.marks_wrong
    end, case
      when marking.rule = 'dropped' then 0
      when marking.rule = 'marksToAll' or 4 = any(marking.accepted_indexes) then marking.marks_correct
      else marking.marks_wrong
    end] as option_marks
  from questions
  join paper_sections on paper_sections.id = questions.section_id and paper_sections.paper_id = questions.paper_id
  join papers on papers.id = questions.paper_id
  left join key_corrections on key_corrections.question_id = questions.id
  cross join lateral (
    select coalesce(key_corrections.rule, 'acceptOptions') as rule,
      coalesce(key_corrections.accepted_indexes, array[questions.correct_index]) as accepted_indexes,
      coalesce(paper_sections.marks_correct, papers.marks_correct) as marks_correct,
      coalesce(paper_sections.marks_wrong, papers.marks_wrong) as marks_wrong
  ) as marking
);--> statement-breakpoint
CREATE VIEW "public"."published_results" AS (
  select attempt_results.*, result_versions.session_id, result_versions.version, result_versions.published_at,
    result_versions.max_score, result_versions.candidate_count
  from attempt_results
  join result_versions on result_versions.id = attempt_results.version_id
  where result_versions.is_current
);