import { create } from 'zustand';

import type { SoundId } from '@/lib/activity/sounds';

export const useSoundStore = create<{ playingSoundId: SoundId | null }>(() => ({ playingSoundId: null }));
