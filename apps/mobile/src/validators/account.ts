import { FIELDS } from '@brickbid/domain/fields';
import { object, string } from 'yup';
import { requiredText, verbatimText } from './rules';

const email = requiredText(FIELDS.email);
const newPassword = verbatimText(FIELDS.password);
// Only new passwords are held to the rule.
const knownPassword = string().required('Password is required');

export const signInSchema = object({ email, password: knownPassword });
export const signUpSchema = object({ email, password: newPassword });
export const redemptionSchema = signUpSchema.shape({ code: requiredText(FIELDS.code) });
export const passwordChangeSchema = object({ current_password: knownPassword, password: newPassword });
