import type { StarterKey } from '../types/category';
import type { ItemKind } from '../types/item';

/** ISO 3166 codes. `other` stands for every region that is not listed. */
export const PRESET_REGIONS = ['DE', 'AT', 'CH', 'GB', 'IE', 'US', 'other'] as const;

export interface PresetDefinition {
  category: StarterKey;
  /** Defaults to `expense`. */
  kind?: ItemKind;
  /** Defaults to monthly. */
  interval?: 'quarterly' | 'yearly';
  /** Defaults to all regions. */
  regions?: readonly (typeof PRESET_REGIONS)[number][];
}

/** Common items in display order, keyed by the text that names them. */
export const PRESETS = {
  salary: { category: 'work', kind: 'income' },
  benefits: { category: 'family', kind: 'income', regions: ['GB', 'US', 'other'] },
  childBenefit: { category: 'family', kind: 'income', regions: ['DE', 'IE'] },
  familyAllowance: { category: 'family', kind: 'income', regions: ['AT'] },
  rent: { category: 'housing' },
  mortgage: { category: 'housing' },
  councilTax: { category: 'housing', regions: ['GB'] },
  propertyTax: { category: 'housing', interval: 'yearly', regions: ['IE', 'US', 'other'] },
  electricity: { category: 'utilities' },
  heating: { category: 'utilities', regions: ['DE', 'AT', 'IE', 'US', 'other'] },
  gas: { category: 'utilities', regions: ['GB'] },
  water: { category: 'utilities', regions: ['GB', 'US', 'other'] },
  broadcastingFee: { category: 'utilities', interval: 'quarterly', regions: ['DE'] },
  orfFee: { category: 'utilities', interval: 'yearly', regions: ['AT'] },
  serafeFee: { category: 'utilities', interval: 'yearly', regions: ['CH'] },
  tvLicence: { category: 'subscriptions', interval: 'yearly', regions: ['GB', 'IE'] },
  internet: { category: 'communication' },
  mobilePhone: { category: 'communication', regions: ['DE', 'AT', 'CH', 'GB', 'IE', 'other'] },
  cellPhone: { category: 'communication', regions: ['US'] },
  healthInsurance: { category: 'insurance', regions: ['CH', 'IE', 'US', 'other'] },
  liabilityInsurance: { category: 'insurance', interval: 'yearly', regions: ['DE', 'CH'] },
  homeInsurance: {
    category: 'insurance',
    interval: 'yearly',
    regions: ['DE', 'AT', 'CH', 'GB', 'IE', 'other'],
  },
  rentersInsurance: { category: 'insurance', regions: ['US'] },
  disabilityInsurance: { category: 'insurance', regions: ['DE'] },
  carInsurance: {
    category: 'insurance',
    interval: 'yearly',
    regions: ['DE', 'AT', 'CH', 'GB', 'IE', 'other'],
  },
  autoInsurance: { category: 'insurance', regions: ['US'] },
  vehicleTax: { category: 'transport', interval: 'yearly', regions: ['DE', 'CH', 'GB', 'IE'] },
  carPayment: { category: 'transport', regions: ['US'] },
  travelPass: { category: 'transport', regions: ['AT', 'CH', 'GB', 'IE', 'other'] },
  transitPass: { category: 'transport', regions: ['US'] },
  germanyTicket: { category: 'transport', regions: ['DE'] },
  streaming: { category: 'subscriptions' },
  gym: { category: 'health' },
  clubFee: { category: 'health', interval: 'yearly', regions: ['DE', 'AT'] },
  childcare: { category: 'family' },
  taxes: { category: 'finance', regions: ['CH'] },
  studentLoan: { category: 'finance', regions: ['US'] },
  loan: { category: 'finance', regions: ['DE', 'AT', 'CH', 'GB', 'IE', 'other'] },
  savingsPlan: { category: 'finance' },
} satisfies Record<string, PresetDefinition>;

export const PRESET_KEYS = Object.keys(PRESETS) as (keyof typeof PRESETS)[];
