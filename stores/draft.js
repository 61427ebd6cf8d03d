import { createUserStore } from './persistedStore';

/** The unposted task. It keeps its `taskId`, so that posting again after a lost reply is safe. */
export const useDraft = createUserStore('draft', { taskId: null, values: {} });

export function clearDraft() {
    useDraft.setState(useDraft.getInitialState());
}
