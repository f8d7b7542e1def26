import auth from './en/auth.json';
import board from './en/board.json';
import calls from './en/calls.json';
import chat from './en/chat.json';
import common from './en/common.json';
import customers from './en/customers.json';
import errors from './en/errors.json';
import home from './en/home.json';
import imports from './en/imports.json';
import inbox from './en/inbox.json';
import media from './en/media.json';
import notifications from './en/notifications.json';
import outbox from './en/outbox.json';
import reviews from './en/reviews.json';
import schedule from './en/schedule.json';
import search from './en/search.json';
import settings from './en/settings.json';
import tasks from './en/tasks.json';

export const englishResources = {
  auth,
  board,
  calls,
  chat,
  common,
  customers,
  errors,
  home,
  imports,
  inbox,
  media,
  notifications,
  outbox,
  reviews,
  schedule,
  search,
  settings,
  tasks,
};
