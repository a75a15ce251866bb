import type { PushGateway } from '@/domain/notices/pushGateway';

export type Push = Pick<PushGateway, 'register' | 'onReceive'>;
