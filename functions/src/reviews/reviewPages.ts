import { z } from 'zod';
import { createTextField } from '@/domain/formFields';
import { RATINGS, isLowRating } from '@/domain/reviews/ratings';
import {
  getFormStatus,
  renderFieldError,
  renderForm,
  renderTextField,
  type FormState,
} from '@/functions/src/pages/forms';
import { html, type Html } from '@/functions/src/pages/html';
import type { Page } from '@/functions/src/pages/sendPage';

const COMMENT_MAX_LENGTH = 2000;
const STAR_PATH = 'M12 2l3 6.4 7 .9-5.1 4.8 1.3 6.9-6.2-3.4L5.8 21l1.3-6.9L2 9.3l7-.9z';

export const reviewFormSchema = z.object({
  rating: z.enum(RATINGS.map(String), 'rating_required').transform(Number),
  text: createTextField(COMMENT_MAX_LENGTH),
});

export const EXPIRED_LINK_PAGE: Page = {
  status: 404,
  companyName: null,
  symbol: 'warning',
  title: 'This link no longer works',
  message: 'It may have expired. Reply to the text that it came in to ask for a new one.',
};

export function createReviewFormPage(companyName: string, form: FormState): Page {
  const commentField = renderTextField(form, {
    name: 'text',
    label: 'Tell us more (optional)',
    type: 'multiline',
    placeholder: 'What went well? What could be better?',
    maxLength: COMMENT_MAX_LENGTH,
  });
  return {
    status: getFormStatus(form),
    companyName,
    title: 'How did we do?',
    message: 'Tap a star to rate your visit.',
    content: html`${renderForm(form, [renderRatingField(form), commentField], 'Send review')}
      <p class="hint">Your review goes straight to our team. It isn’t posted online.</p>`,
  };
}

export function createReviewSavedPage(companyName: string, rating: number): Page {
  return {
    companyName,
    symbol: 'success',
    title: 'Thank you',
    message: isLowRating(rating)
      ? 'We’re sorry it wasn’t better. Our team has your review and will look into it.'
      : 'Your review means a lot to our team.',
  };
}

export function createUsedLinkPage(companyName: string): Page {
  return {
    status: 410,
    companyName,
    symbol: 'success',
    title: 'We already have your review',
    message: 'Thank you! To add anything, reply to our text.',
  };
}

function renderRatingField(form: FormState): Html {
  const stars = RATINGS.map(
    (rating) =>
      html`<label>
        <input
          type="radio"
          name="rating"
          value="${rating}"
          aria-label="${rating} out of 5 stars"
          required
          ${form.values.rating === String(rating) && 'checked'}
        />
        <svg viewBox="0 0 24 24" aria-hidden="true"><path d="${STAR_PATH}" /></svg>
      </label>`,
  );
  return html`<div
    class="rating"
    role="radiogroup"
    aria-label="Your rating"
    aria-describedby="rating-error"
  >
    <div class="stars">${stars}</div>
    <div class="scale hint" aria-hidden="true"><span>Poor</span><span>Great</span></div>
    ${renderFieldError(form, 'rating')}
  </div>`;
}
