import dayjs from 'dayjs';

import { isSameDate } from '../../utils/time/wallClock';

const MAX_GROUP_GAP_MINUTES = 5;

/**
 * Adds the layout flags to each of a thread's messages, which are given newest first. A group is a
 * run of messages that one person sent in quick succession; only its first has an avatar.
 */
export function buildThreadRows(messages) {
  return messages.map((message, index) => {
    const previous = messages[index + 1];
    const isFirstOfDay = !previous || !isSameDate(previous.sentAt, message.sentAt);
    const isFirstOfGroup =
      isFirstOfDay ||
      previous.senderId !== message.senderId ||
      dayjs(message.sentAt).diff(previous.sentAt, 'minute') >= MAX_GROUP_GAP_MINUTES;
    return { message, isFirstOfDay, isFirstOfGroup };
  });
}
