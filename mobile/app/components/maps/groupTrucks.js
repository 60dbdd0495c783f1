/** Room for a plate, and for a thumb. */
export const GROUP_SIZE = { width: 70, height: 48 };

/**
 * Trucks, each `{id, plate, position}`, as groups whose marks do not touch in a view. A group is
 * `{ids, caption, at, x, y}`, and stands where the first of its trucks does.
 */
export function groupTrucks(trucks, view) {
  const groups = [];
  for (const { id, plate, position } of trucks) {
    const { x, y } = view.project(position);
    const covering = groups.find(
      (group) =>
        Math.abs(group.x - x) < GROUP_SIZE.width && Math.abs(group.y - y) < GROUP_SIZE.height,
    );
    if (covering) covering.caption = String(covering.ids.push(id));
    else groups.push({ ids: [id], caption: plate, at: position, x, y });
  }
  return groups;
}
