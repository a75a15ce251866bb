import { useTranslation } from 'react-i18next';
import { serverHoldingsCall } from '@/domain/account/calls';
import { feedback } from '../common/feedback';
import { useAction } from '../common/useAction';
import { useCaller } from '../common/useCaller';
import { useToday } from '../common/useToday';
import { useOwnerCheck } from '../lock/useOwner';
import { useServices } from '../session/runtime';
import { useSync } from '../session/useSession';
import { gatherOwnData } from './ownData';

/** The file holds the gift vault, so it asks what the vault asks. */
export function useDownload() {
  const { t } = useTranslation();
  const [sync, call, check] = [useSync(), useCaller(), useOwnerCheck()];
  const [{ sharing }, today] = [useServices(), useToday()];
  return useAction(
    async () => {
      if (!(await check('download'))) return;
      const data = await gatherOwnData(sync, await call(serverHoldingsCall, null));
      const file = { about: t('account.download.about'), madeAt: new Date().toJSON(), ...data };
      await sharing.share({
        name: `twopurse-${today}.json`,
        type: 'application/json',
        content: JSON.stringify(file, null, '\t'),
      });
    },
    { onRefused: feedback.failed },
  );
}
