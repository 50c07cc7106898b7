/**
 * The scenes of `username` from `{name: run}`.
 * A name that ends in "-saving" or "-loading" is captured while busy.
 */
function listScenes(username, runByName) {
  return Object.entries(runByName).map(([name, run]) => ({
    name,
    username,
    run,
    isBusy: /-(saving|loading)$/.test(name),
  }));
}

module.exports = { listScenes };
