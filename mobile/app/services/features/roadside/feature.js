import { notifierFeature } from '../notifier/feature.js';
import { tripsFeature } from '../trips/feature.js';
import { keepManifests } from './manifests.js';
import { fetchOnNews } from './news.js';
import { keepWays } from './ways.js';

/** Fetches, while there is signal, what a driver will need where there is none. */
export const roadsideFeature = {
  name: 'roadside',
  needs: [notifierFeature, tripsFeature],
  start(session) {
    fetchOnNews(session);
    keepManifests(session);
    return keepWays(session);
  },
};
