import type { Phone } from './phone';

export async function openPlan(phone: Phone, section: string) {
  await phone.openTab('Plan');
  await phone.openTab(section);
}
