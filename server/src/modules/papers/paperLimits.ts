export const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;
export const MAX_QUESTION_COUNT = 2000;
export const MAX_SECTION_COUNT = 20;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 5;
export const MAX_TEXT_LENGTH = 4000;
export const MAX_OPTION_LENGTH = 500;
export const MAX_DESCRIPTION_LENGTH = 600;
export const MAX_NAME_LENGTH = 80;

/** A draft can hold a question bank, but a paper that students download to a phone is smaller. */
export const MAX_PUBLISHED_QUESTION_COUNT = 200;
