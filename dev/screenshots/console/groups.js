const { GROUPS } = require('../../seed/organisation');

/** A scene that opens the page of `group`, or its subpage `action`. */
function createGroupScene(name, group, action = '') {
  return {
    name,
    path: 'groups',
    async run(page) {
      const link = await page.getByRole('link', { name: group.name }).evaluate(({ href }) => href);
      await page.goto(action ? `${link}/${action}` : link);
    },
  };
}

module.exports = [
  { name: 'groups', path: 'groups' },
  { name: 'groups-empty', path: 'groups', organisation: 'empty' },
  { name: 'groups-new', path: 'groups/new' },
  createGroupScene('groups-members', GROUPS.laserTrained),
  createGroupScene('groups-add', GROUPS.laserTrained, 'add'),
  createGroupScene('groups-delete', GROUPS.sales, 'delete'),
  createGroupScene('groups-delete-in-use', GROUPS.laserTrained, 'delete'),
];
