export const MAX_STUDENTS = 60;
/** Name limits count visible characters, so one emoji is one. */
export const MAX_CLASS_NAME = 30;
export const MAX_SUBJECT_NAME = 20;
/** Both ends of the range count. */
export const MAX_EXPORT_DAYS = 366;
