import type { Plan } from '@/models/FollowUpPlans'

/** The plans that every business has until an owner changes them. */
export const STARTER_PLANS: Plan[] = [
  {
    id: '0f011000-0000-4000-8000-000000000001',
    name: { key: 'team.plan_silent' },
    kind: 'open',
    automatic: false,
    steps: [
      { days: 1, note: { key: 'team.step_call' } },
      { days: 3, note: { key: 'team.step_photos' } },
      { days: 7, note: { key: 'team.step_similar' } },
      { days: 14, note: { key: 'team.step_last_try' } },
    ],
  },
  {
    id: '0f011000-0000-4000-8000-000000000002',
    name: { key: 'team.plan_thinking' },
    kind: 'open',
    automatic: false,
    steps: [
      { days: 2, note: { key: 'team.step_doubts' } },
      { days: 5, note: { key: 'team.step_test_drive' } },
      { days: 12, note: { key: 'team.step_last_try' } },
    ],
  },
  {
    id: '0f011000-0000-4000-8000-000000000003',
    name: { key: 'team.plan_after_sale' },
    kind: 'after_sale',
    automatic: false,
    steps: [
      { days: 1, note: { key: 'team.step_delivery' } },
      { days: 7, note: { key: 'team.step_plates' } },
      { days: 30, note: { key: 'team.step_check_in' } },
      { days: 365, note: { key: 'team.step_anniversary' } },
    ],
  },
]
