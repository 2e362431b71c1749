import type { Specialty } from '../schemas/api';
import type { TonedIcon } from './icons';

export const specialtyIcons: Record<Specialty, TonedIcon> = {
  cardiology: { icon: 'heart', tone: 'danger' },
  respiratory: { icon: 'cloud', tone: 'info' },
  digestive: { icon: 'nutrition', tone: 'warning' },
  neurology: { icon: 'git-network', tone: 'brand' },
  infectious_diseases: { icon: 'bug', tone: 'success' },
  renal_endocrine: { icon: 'water', tone: 'warning' },
  obstetrics_gynaecology: { icon: 'female', tone: 'danger' },
  paediatrics: { icon: 'happy', tone: 'info' },
};

/** Every specialty, in display order. */
export const specialties = Object.keys(specialtyIcons) as Specialty[];
