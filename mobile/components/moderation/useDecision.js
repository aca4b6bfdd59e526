import { useAction } from '../../hooks/useAction';
import i18n from '../../locales/i18n';
import { showToast } from '../../stores/feedback';
import { refreshQueries } from '../../stores/queryClient';

export const QUEUES_KEY = 'moderation';

/** Sends a decision. The queues reload on a refusal too, as a colleague may have been quicker. */
export async function sendDecision(request) {
    await request.finally(() => refreshQueries([QUEUES_KEY]));
    showToast(i18n.t('moderation.saved'));
}

export const useDecision = (decide) => useAction((choice) => sendDecision(decide(choice)));
