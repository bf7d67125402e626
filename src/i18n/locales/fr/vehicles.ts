import type {Translation} from '../en';

export const vehicles: Translation['vehicles'] = {
  count_one: '{{count, number}} véhicule',
  count_other: '{{count, number}} véhicules',
  seen: 'signal {{age}}',
  noPosition: 'Aucune position. Ce véhicule n’est pas sur la carte.',
  stalePosition: 'Position vieille de {{duration}}\u00A0: elle a pu changer.',
  undatedPosition: 'La position n’est pas datée et a pu changer.',
  battery: 'Batterie',
  noBatteryReading: 'Inconnue',
  charge: 'Charge',
  rental: 'Location',
  unrepairedDamage_one: '{{count, number}} dommage non réparé',
  unrepairedDamage_other: '{{count, number}} dommages non réparés',
  openTasks_one: '{{count, number}} tâche ouverte',
  openTasks_other: '{{count, number}} tâches ouvertes',
  setState: 'Changer l’état',
  hidePreview: 'Masquer l’aperçu',
  openProfile: 'Ouvrir la fiche',
  navigate: 'Itinéraire',
  mapsUnavailable:
    'Aucune application de navigation n’est disponible. Installez-en une et réessayez.',
  tabs: {
    state: 'État',
    tasks: 'Tâches',
    damage: 'Dommages',
  },
  stateSet: '{{code}} passe à «\u00A0{{state}}\u00A0»',
  stateRestored: '{{code}} revient à «\u00A0{{state}}\u00A0»',
  undoSuperseded: 'Non annulé\u00A0: {{code}} a un état plus récent.',
  stateSetByOther: '{{name}} a fait passer {{code}} à «\u00A0{{state}}\u00A0»',
  vehicle: 'Véhicule',
  notFound: {
    title: 'Véhicule absent de ce dépôt',
    message: 'Il a été transféré dans un autre dépôt ou retiré de la flotte.',
    goBack: 'Retour',
  },
};
