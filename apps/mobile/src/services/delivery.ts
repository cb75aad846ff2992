import type { ActionableOrder, Step } from '@brickbid/domain/contract';
import { api } from './api';
import { useOrderMutation } from './orders';

export const postStep = (orderId: string, step: Step) =>
  api.post<ActionableOrder>(`/orders/${orderId}/steps`, step);

export const useStep = (orderId: string) =>
  useOrderMutation(orderId, (step: Step) => postStep(orderId, step));
