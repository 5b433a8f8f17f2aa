import { defineLocalValue } from './localValues';

/** The feedback text that has not been sent yet. */
export const feedbackDraft = defineLocalValue<string>('feedbackDraft');
