/** The scenes of one user from `{name: run}`. A name that ends in a wait keeps its spinner. */
function listScenes(username, runByName) {
  return Object.entries(runByName).map(([name, run]) => ({
    name,
    username,
    run,
    isBusy: /-(saving|loading)$/.test(name),
  }));
}

module.exports = { listScenes };
