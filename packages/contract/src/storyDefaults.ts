import type { StoryDesign } from './storyDesign'

export const DEFAULT_STORY_DESIGN: StoryDesign = {
  template: 'showroom',
  photo_key: null,
  gallery_keys: [],
  framing: null,
  headline: '',
  call_to_action: '',
  badge: null,
  payment: { down_pct: 20, term_months: 48, monthly_rate_pct: 1.5 },
  show_price: true,
  show_qr: false,
  show_logo: true,
}
