import {handRoutes, tableRoutes} from '@feltside/contract';
import {runAsManager} from '../clubs/lockClub';
import {requireManager} from '../clubs/memberships';
import {runTransaction, type Context} from '../context';
import type {Router} from '../http/router';
import {RequestError} from '../requestError';
import {closeCashTables, openCashTable} from './cashTables';
import {listSessionHands} from './handHistory';
import {getTableSummary, listClubTables, listUserTables} from './tableQueries';
import {loadTable} from './tableStore';

export function registerTableRoutes(router: Router, context: Context): void {
  router.add(tableRoutes.list, ({user}) => listUserTables(context, user.id));

  router.add(tableRoutes.listByClub, ({user, params}) =>
    listClubTables(context, params.clubId, user.id),
  );

  router.add(tableRoutes.get, ({user, params}) =>
    getTableSummary(context, params.tableId, user.id),
  );

  router.add(tableRoutes.open, ({user, params, body}) =>
    runAsManager(context, {clubId: params.clubId, managerId: user.id}, transaction =>
      openCashTable(transaction, params, body),
    ),
  );

  router.add(tableRoutes.close, async ({user, params: {tableId}}) => {
    const {info, state} = await loadTable(context, tableId);
    const clubId = info.club.id;
    await requireManager(context, clubId, user.id);
    if (state.table.settings.mode !== 'cash') {
      throw new RequestError('cash_table_only', `Table ${tableId} belongs to a tournament`);
    }
    await runTransaction(context, transaction => closeCashTables(transaction, {clubId, tableId}));
  });

  router.add(handRoutes.listBySession, ({user, params, query}) =>
    listSessionHands(context, {...params, ...query, userId: user.id}),
  );
}
