export {reviewDamageReport} from './damage/reviewDamageReport';
export {syncRepairStatus} from './damage/syncRepairStatus';
export {getDepotKpis} from './depots/getDepotKpis';
export {issueBleKeys} from './depots/issueBleKeys';
export {getServerTime} from './getServerTime';
export {superviseTask} from './tasks/superviseTask';
