import { useEffect, useState } from 'react';
import { useLocation } from 'wouter';
import { draftOf } from '../api/drafts';
import { useConsole } from './useConsole';

/** How the agent left the section of the menu that `path` is in: its searches and its pages. */
export function viewOf(agent, path) {
  const draft = draftOf(agent, `view.${path.split('/')[1]}`);
  return {
    get: (name) => draft.read()?.[name],
    set: (name, value) => draft.write({ ...draft.read(), [name]: value }),
    forget: draft.remove,
  };
}

/** State that Back and a reload return to, and that stays out of the address. */
export function useViewState(name, initial) {
  const [path] = useLocation();
  const view = viewOf(useConsole().session.agent, path);
  const [value, setValue] = useState(() => view.get(name) ?? initial);
  function change(next) {
    setValue(next);
    view.set(name, next);
  }
  return [value, change];
}

export function useRememberedQuery(query) {
  const { agent } = useConsole().session;
  const [path] = useLocation();
  useEffect(() => viewOf(agent, path).set(`query:${path}`, query), [agent, path, query]);
}

/** The address of the page at `path`, with the filters that it was left with. */
export function useWayBack(path) {
  const query = viewOf(useConsole().session.agent, path).get(`query:${path}`);
  return query ? `${path}?${query}` : path;
}
