import {clubDirectoryRoutes, eventRoutes} from '@feltside/contract';
import type {Context} from '../context';
import {getEventDetail, listClubSchedule, listEvents} from '../events/eventQueries';
import type {Router} from '../http/router';
import {getClubDetail} from './clubListing';
import {getMapArea} from './mapArea';
import {listNearestClubs} from './nearestClubs';

/** The routes that players find clubs and events with. */
export function registerDirectoryRoutes(router: Router, context: Context): void {
  router.add(clubDirectoryRoutes.getArea, ({user, query}) => getMapArea(context, user.id, query));

  router.add(clubDirectoryRoutes.listNearest, ({user, query}) =>
    listNearestClubs(context, user.id, query),
  );

  router.add(clubDirectoryRoutes.get, ({user, params}) =>
    getClubDetail(context, params.clubId, user.id),
  );

  router.add(eventRoutes.list, ({user, query}) => listEvents(context, {...query, userId: user.id}));

  router.add(eventRoutes.listByClub, ({user, params, query}) =>
    listClubSchedule(context, {...params, ...query, userId: user.id}),
  );

  router.add(eventRoutes.get, ({user, params}) => getEventDetail(context, params.eventId, user.id));
}
