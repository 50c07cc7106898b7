/** A NotificationSource that never polls: `emit(items)` delivers the items above its cursor. */
export function createScriptedSource() {
  let subscription = null;

  return {
    start(lastId, onItems) {
      subscription = { lastId: lastId ?? 0, onItems };
    },
    stop() {
      subscription = null;
    },
    emit(items) {
      const newItems = subscription ? items.filter((item) => item.id > subscription.lastId) : [];
      if (newItems.length === 0) return undefined;
      subscription.lastId = Math.max(...newItems.map((item) => item.id));
      return subscription.onItems(newItems);
    },
  };
}
