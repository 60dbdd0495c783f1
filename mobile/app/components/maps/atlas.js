// The app's one lazy way into the atlas: what two lazy files share is loaded at the start.
export { whereabouts } from '@freight/domain/atlas/nearest';
export { findTowns } from '@freight/domain/atlas/search';
export { TOWNS } from '@freight/domain/atlas/towns';
export { OUTLINE_MAPS } from './OutlineMap';
