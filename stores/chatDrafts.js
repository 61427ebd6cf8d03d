import { createUserStore } from './persistedStore';

/** The unsent text of each thread, by thread id. */
export const useChatDrafts = createUserStore('chatDrafts', { texts: {} });

export function setChatDraft(threadId, text) {
    // JSON omits an undefined value, so an emptied draft takes no storage.
    useChatDrafts.setState(({ texts }) => ({ texts: { ...texts, [threadId]: text || undefined } }));
}
