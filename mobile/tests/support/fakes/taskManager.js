import { hardware } from '../hardware';

export const definedTasks = new Map();

export const defineTask = (name, run) => void definedTasks.set(name, run);

export const isTaskDefined = (name) => definedTasks.has(name);

export const isTaskRegisteredAsync = async (name) =>
  [hardware.gps.task, hardware.wakeUp].some((task) => task?.name === name);
