import type { StarterKey } from '../types/category';
import type { ItemKind } from '../types/item';
import type { Language } from '../types/settings';

export interface ItemPreset {
  kind: ItemKind;
  name: string;
  category: StarterKey;
  interval: 'monthly' | 'quarterly' | 'yearly';
}

const cost = (
  name: string,
  category: StarterKey,
  interval: ItemPreset['interval'] = 'monthly',
): ItemPreset => ({
  kind: 'expense',
  name,
  category,
  interval,
});

const income = (name: string, category: StarterKey): ItemPreset => ({
  ...cost(name, category),
  kind: 'income',
});

/** What households commonly have where each language is spoken. */
export const ITEM_PRESETS: Record<Language, readonly ItemPreset[]> = {
  en: [
    income('Salary', 'work'),
    income('Benefits', 'family'),
    cost('Rent', 'housing'),
    cost('Mortgage', 'housing'),
    cost('Council or property tax', 'housing'),
    cost('Electricity', 'utilities'),
    cost('Heating', 'utilities'),
    cost('Water', 'utilities', 'quarterly'),
    cost('Internet', 'communication'),
    cost('Mobile phone', 'communication'),
    cost('Health insurance', 'insurance'),
    cost('Home insurance', 'insurance', 'yearly'),
    cost('Car insurance', 'insurance', 'yearly'),
    cost('Vehicle tax', 'transport', 'yearly'),
    cost('Travel pass', 'transport'),
    cost('TV licence', 'subscriptions', 'yearly'),
    cost('Streaming', 'subscriptions'),
    cost('Gym', 'health'),
    cost('Childcare', 'family'),
    cost('Loan', 'finance'),
    cost('Savings plan', 'finance'),
  ],
  de: [
    income('Gehalt', 'work'),
    income('Kindergeld', 'family'),
    cost('Miete', 'housing'),
    cost('Hauskredit', 'housing'),
    cost('Strom', 'utilities'),
    cost('Heizung', 'utilities'),
    cost('Rundfunkbeitrag', 'utilities', 'quarterly'),
    cost('Internet', 'communication'),
    cost('Handy', 'communication'),
    cost('Haftpflicht', 'insurance', 'yearly'),
    cost('Hausrat', 'insurance', 'yearly'),
    cost('Berufsunfähigkeit', 'insurance'),
    cost('Kfz-Versicherung', 'insurance', 'yearly'),
    cost('Kfz-Steuer', 'transport', 'yearly'),
    cost('Deutschlandticket', 'transport'),
    cost('Streaming', 'subscriptions'),
    cost('Fitnessstudio', 'health'),
    cost('Vereinsbeitrag', 'health', 'yearly'),
    cost('Kita', 'family'),
    cost('Kredit', 'finance'),
    cost('Sparplan', 'finance'),
  ],
};
