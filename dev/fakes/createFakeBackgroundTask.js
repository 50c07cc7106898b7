export function createFakeBackgroundTask() {
  const fake = {
    isRegistered: false,
    async register() {
      fake.isRegistered = true;
    },
    async unregister() {
      fake.isRegistered = false;
    },
  };
  return fake;
}
