import type { Form } from './forms';

/** For seeing the assistant in another language. The French is model-made. */
export const VEHICLE_CHECK: Form & { language: string } = {
  title: 'Vérification du véhicule',
  language: 'fr-CA',
  fields: [
    {
      key: 'vehicule',
      label: 'Véhicule',
      type: 'select',
      options: ['Camionnette', 'Fourgon', 'Camion-benne'],
      required: true,
    },
    { key: 'date', label: 'Date', type: 'date', required: true },
    { key: 'kilometrage', label: 'Kilométrage', type: 'number', min: 0 },
    { key: 'freins', label: 'Freins', type: 'check', required: true },
    { key: 'pneus', label: 'Pneus', type: 'check', required: true },
    { key: 'klaxon', label: 'Klaxon', type: 'check', required: true },
    {
      key: 'a_bord',
      label: 'Matériel à bord',
      type: 'multiselect',
      options: ['Extincteur', 'Trousse de secours', 'Triangles'],
    },
  ],
};
