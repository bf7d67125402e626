import type {Translation} from '../en';

export const damage: Translation['damage'] = {
  reportDamage: 'Signaler un dommage',
  createRepairTask: 'Créer une tâche de réparation',
  notes: 'Notes',
  severity: 'Gravité',
  noSeverity: 'Non évalué',
  notLoaded: 'Les signalements se chargeront au retour du réseau.',
  severityHint: {
    minor: 'Esthétique, sans danger',
    moderate: 'À réparer au prochain entretien',
    severe: 'À retirer du service',
    critical: 'Dangereux, à collecter d’urgence',
  },
  status: {
    pending: 'En attente',
    approved: 'Approuvé',
    rejected: 'Rejeté',
    repaired: 'Réparé',
  },
  marker: {
    empty: '{{area}}',
    selected: '{{area}}, zone choisie',
    damaged: '{{area}}, dommage signalé',
    severe: '{{area}}, dommage grave signalé',
  },
  form: {
    photos: 'Photos',
    photoRequired: 'Ajoutez au moins une photo.',
    area: 'Où est le dommage\u00A0?',
    areaRequired: 'Indiquez où se trouve le dommage.',
    reportedArea: '{{area}} · signalé',
    alreadyReported:
      'Un dommage est déjà signalé ici. Vérifiez que le vôtre est nouveau.',
    useExistingReport: 'C’est le même dommage',
    severityRequired: 'Choisissez une gravité.',
    setDamaged: 'Passer à l’état Endommagé',
    setDamagedHint: 'Retire le véhicule du service',
    notesPlaceholder: 'Qu’est-ce qui est abîmé, et à quel point\u00A0?',
    submit: 'Envoyer le signalement',
    saved: 'Signalement enregistré.',
    queued: 'Signalement enregistré. Il sera envoyé au retour du réseau.',
    damagedStateSet: '{{code}} passe à l’état Endommagé.',
  },
  draft: {
    title: 'Brouillon non envoyé',
    photoCount_one: '{{count, number}} photo',
    photoCount_other: '{{count, number}} photos',
    discard: 'Supprimer le brouillon',
    discardTitle: 'Supprimer ce brouillon\u00A0?',
    discardMessage:
      'Ses photos et ses notes seront effacées. Pour le terminer plus tard, fermez simplement le signalement.',
    confirmDiscard: 'Supprimer',
    keep: 'Garder le brouillon',
  },
  tab: {
    noDamage: 'Aucun dommage à réparer',
    unresolved: 'Non réparés',
    resolved: 'Réparés ou rejetés',
    earlierReports: 'Anciens signalements',
    showOlder: 'Voir les signalements plus anciens',
  },
  detail: {
    title: 'Signalement de dommage',
    review: 'Examiner le signalement',
    repairTask: 'Tâche de réparation',
    repairTaskQueued:
      'La tâche de réparation sera créée à l’envoi de l’approbation.',
    allDamage: 'Tous les dommages du véhicule',
    uploadProgress:
      'Enregistré sur ce téléphone. Photos envoyées\u00A0: {{uploadedCount, number}}\u00A0sur\u00A0{{photoCount, number}}',
    offlineTitle: 'Ce signalement n’est pas sur ce téléphone',
    failedTitle: 'Impossible de charger le signalement',
    notFoundTitle: 'Signalement introuvable',
    notFoundMessage:
      'Il a été supprimé, n’est pas encore synchronisé ou appartient à une autre agence.',
  },
  timeline: {
    reported: 'Signalé par {{name}}',
    approved: 'Approuvé par {{name}}',
    rejected: 'Rejeté par {{name}}',
    repaired: 'Réparation terminée',
  },
  review: {
    title: 'Examen des dommages',
    waiting_one: '{{count, number}} signalement en attente',
    waiting_other: '{{count, number}} signalements en attente',
    position: '{{position, number}} sur {{pendingCount, number}} en attente',
    start: 'Commencer l’examen',
    skip: 'Passer',
    next: 'Signalement suivant',
    approve: 'Approuver',
    reject: 'Rejeter',
    saved: {
      approve: 'Signalement sur {{code}} approuvé',
      reject: 'Signalement sur {{code}} rejeté',
    },
    alreadyReviewed: '{{name}} a déjà examiné ce signalement.',
    severityTitle: 'Quelle est la gravité\u00A0?',
    severitySubtitle: 'Choisissez une gravité pour approuver.',
    chooseSeverity: 'Choisissez une gravité',
    approveAs: {
      minor: 'Approuver comme mineur',
      moderate: 'Approuver comme modéré',
      severe: 'Approuver comme grave',
      critical: 'Approuver comme critique',
    },
    rejectTitle: 'Pourquoi le rejeter\u00A0?',
    rejectSubtitle: 'Son auteur verra votre motif.',
    reason: 'Motif',
    reasonRequired: 'Choisissez ou saisissez un motif.',
    confirmReject: 'Rejeter le signalement',
    quickReason: {
      duplicate: 'Déjà signalé',
      wear: 'Usure normale',
      unclear: 'Photos peu claires',
      wrongVehicle: 'Mauvais véhicule',
    },
    allDoneTitle: 'Tout est examiné',
    allDoneMessage:
      'Les nouveaux signalements apparaîtront ici dès leur arrivée.',
    supervisorsOnlyTitle: 'Réservé aux superviseurs',
    supervisorsOnlyMessage:
      'Chaque signalement reste consultable dans l’onglet Dommages de son véhicule.',
  },
  inspection: {
    instruction: 'Touchez chaque point conforme',
    progress: '{{answeredCount, number}} sur {{itemCount, number}}',
    remaining_one: '{{count, number}} point restant',
    remaining_other: '{{count, number}} points restants',
    complete: 'Terminer l’inspection',
    pass: '{{name}}\u00A0: conforme',
    fail: '{{name}}\u00A0: signaler un défaut',
    openReport: '{{name}}\u00A0: voir le signalement',
    damage: 'Défaut',
    view: 'Voir',
    failed: 'Dommage signalé',
    knownDamage: 'Dommage non réparé',
    result: 'Résultat de l’inspection',
    passedCount:
      'Conformes\u00A0: {{passedCount, number}} sur {{itemCount, number}}',
    unavailableTitle: 'Inspection indisponible',
    unavailableMessage:
      'La tâche est close ou confiée à quelqu’un d’autre, ou le véhicule a quitté ce dépôt. Vos signalements sont conservés.',
    override: 'Marquer comme conforme',
    overrideMessage:
      'Vous avez signalé un dommage ici. Si le point est tout de même conforme, le signalement reste sur le véhicule.',
  },
  checklist: {
    basket: {
      name: 'Panier',
      hint: 'Bien fixé et vide',
    },
    battery: {
      name: 'Batterie',
      hint: 'Verrouillée, ni gonflée ni fissurée',
    },
    bodywork: {
      name: 'Carrosserie',
      hint: 'Aucun panneau fendu ou détaché',
    },
    brakes: {
      name: 'Freins',
      hint: 'Les deux serrent et se relâchent',
    },
    deck: {
      name: 'Plateau',
      hint: 'Antidérapant et béquille intacts',
    },
    drivetrain: {
      name: 'Pédales et chaîne',
      hint: 'Tournent bien, assistance active',
    },
    front: {
      name: 'Avant',
      hint: 'Pare-chocs, capot et plaque',
    },
    glass: {
      name: 'Vitres',
      hint: 'Sans impact, essuie-glaces en état',
    },
    helmets: {
      name: 'Casques',
      hint: 'Présents, propres, sans fissure',
    },
    interior: {
      name: 'Habitacle',
      hint: 'Propre, sièges et ceintures intacts',
    },
    left_side: {
      name: 'Côté gauche',
      hint: 'Portes en état, sans nouveau choc',
    },
    lights: {
      name: 'Feux',
      hint: 'Fonctionnent à l’avant et à l’arrière',
    },
    mirrors: {
      name: 'Rétroviseurs',
      hint: 'Intacts et réglables',
    },
    rear: {
      name: 'Arrière',
      hint: 'Pare-chocs, coffre et plaque',
    },
    right_side: {
      name: 'Côté droit',
      hint: 'Portes en état, sans nouveau choc',
    },
    seat: {
      name: 'Selle',
      hint: 'Bien fixée, sans déchirure',
    },
    steering: {
      name: 'Direction',
      hint: 'Droite et sans jeu',
    },
    throttle: {
      name: 'Accélérateur',
      hint: 'Revient seul une fois relâché',
    },
    tyres: {
      name: 'Pneus',
      hint: 'Gonflés, ni usés ni entaillés',
    },
    warning_lights: {
      name: 'Voyants',
      hint: 'Tous éteints après le démarrage',
    },
  },
};
