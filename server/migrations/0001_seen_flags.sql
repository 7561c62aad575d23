CREATE TABLE "review_views" (
	"attempt_id" uuid NOT NULL,
	"reviewer_id" uuid NOT NULL,
	"seen_flag_counts" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"seen_late_upload_at" timestamp (3) with time zone,
	CONSTRAINT "review_views_attempt_id_reviewer_id_pk" PRIMARY KEY("attempt_id","reviewer_id")
);
--> statement-breakpoint
ALTER TABLE "review_verdicts" ADD COLUMN "seen_flag_counts" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "review_verdicts" ADD COLUMN "seen_late_upload_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "review_views" ADD CONSTRAINT "review_views_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_views" ADD CONSTRAINT "review_views_reviewer_id_staff_members_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
-- An existing verdict covers the flags that arrived before it.
UPDATE review_verdicts SET
	seen_late_upload_at = CASE WHEN late_upload_at <= reviewed_at THEN late_upload_at END,
	seen_flag_counts = CASE WHEN student_id IS NULL OR last_flagged_at > reviewed_at THEN '{}' ELSE jsonb_strip_nulls(jsonb_build_object(
		'multipleFaces', multiple_faces_count,
		'lateUpload', (late_upload_at <= reviewed_at)::integer,
		'silentClient', (submitted_at <= reviewed_at)::integer,
		'sharedAccount', shares_account::integer,
		'deviceChanged', device_changed_count,
		'appBackgrounded', app_backgrounded_count,
		'noFace', no_face_count,
		'cameraLost', camera_lost_count,
		'loudAudio', loud_audio_count
	)) END
FROM attempts
LEFT JOIN proctor_counters ON proctor_counters.attempt_id = attempts.id
WHERE attempts.id = review_verdicts.attempt_id;
