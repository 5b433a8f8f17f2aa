import { object } from 'yup';

import { MAX_NOTES_LENGTH } from '../limits';
import { createRequiredTextSchema } from './fields';

export const feedbackSchema = object({ text: createRequiredTextSchema(MAX_NOTES_LENGTH) });
