import {auth} from './auth';
import {bulk} from './bulk';
import {common} from './common';
import {damage} from './damage';
import {device} from './device';
import {domain} from './domain';
import {format} from './format';
import {history} from './history';
import {home} from './home';
import {lock} from './lock';
import {map} from './map';
import {notifications} from './notifications';
import {outbox} from './outbox';
import {photos} from './photos';
import {radar} from './radar';
import {recovery} from './recovery';
import {scan} from './scan';
import {settings} from './settings';
import {swap} from './swap';
import {tasks} from './tasks';
import {vehicles} from './vehicles';

export const en = {
  auth,
  bulk,
  common,
  damage,
  device,
  domain,
  format,
  history,
  home,
  lock,
  map,
  notifications,
  outbox,
  photos,
  radar,
  recovery,
  scan,
  settings,
  swap,
  tasks,
  vehicles,
};

export type Translation = typeof en;
