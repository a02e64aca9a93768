export interface Plan {
  plan: 'free' | 'pro';
  planActive: boolean;
}

export function hasPaidFeatures({ plan, planActive }: Plan): boolean {
  return plan === 'pro' && planActive;
}
