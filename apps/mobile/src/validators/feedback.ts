import { FIELDS } from '@brickbid/domain/fields';
import { number, object } from 'yup';
import { optionalText, requiredText } from './rules';

export const reviewSchema = object({
  stars: number().required(`Choose ${FIELDS.stars.min} to ${FIELDS.stars.max} stars`),
  text: optionalText(FIELDS.review_text),
});

export const reportSchema = object({ text: requiredText(FIELDS.dispute_text) });
