import { randomUUID } from 'node:crypto';
import { findCustomer, resolveCustomer } from '@/domain/customers/customerLookup';
import { DomainError } from '@/domain/errors';
import { getCustomerName } from '@/domain/names';
import { formatReviewRequestText } from '@/domain/reviews/reviewRequests';
import { queueOutboundMessage } from '@/domain/texting/queueOutboundMessage';
import { defineWriteHook } from '@/functions/src/core/writeHooks';
import { notifyUsers } from '@/functions/src/notifications/notifyUsers';
import { findCustomerLine } from '@/functions/src/texting/customerLine';
import { createReviewLink } from './reviewLinks';

/** Only `requestReview` triggers this, so throwing refuses that command and tells the member why. */
export const textReviewLinkHook = defineWriteHook(
  'visits',
  async ({ server, transaction }, { before, after: visit }) => {
    if (!visit?.review_requested_at) return;
    if (visit.review_requested_at === before?.review_requested_at) return;

    const organisation = await transaction.require('organisations', transaction.orgId);
    const customer = await resolveCustomer(transaction, visit.customer_id);
    const recipient = await findCustomerLine(transaction, customer);
    if (!recipient) {
      throw new DomainError(
        'number_not_textable',
        `No line or number can text the customer of visit ${visit.id}`,
      );
    }
    const link = createReviewLink(server, transaction, visit);
    await queueOutboundMessage(transaction, {
      id: randomUUID(),
      line_id: recipient.line.id,
      number: recipient.number,
      author: 'system',
      body: `${formatReviewRequestText(organisation.name, customer.name)} ${link}`,
    });
  },
);

/** Tells the admins, and the member who made the visit. */
export const notifyReviewHook = defineWriteHook(
  'reviews',
  async ({ transaction }, { before, after: review }) => {
    if (before || !review) return;
    const { country } = await transaction.require('organisations', transaction.orgId);
    const customer = review.customer_id && (await findCustomer(transaction, review.customer_id));
    const visit = review.visit_id && (await transaction.get('visits', review.visit_id));
    const userIds = (await transaction.find('users', { role: 'admin' })).map(({ id }) => id);
    if (visit) userIds.push(visit.assignee_id);
    const name = customer ? getCustomerName(customer, country) : 'A customer';
    await notifyUsers(transaction, userIds, {
      key: `review/${review.id}`,
      kind: 'review',
      target_type: 'review',
      target_id: review.id,
      title: `${name} left a ${review.rating}-star review`,
      body: review.text,
    });
  },
);
