/** Runs in the page. Removes the saved query results, except the profile. */
function removeSavedLists() {
  Object.keys(localStorage)
    .filter((key) => key.includes('|cache.') && !key.includes('profile'))
    .forEach((key) => localStorage.removeItem(key));
}

module.exports = { removeSavedLists };
