import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n';
import { getLinkProps, IconTile, ListGroup, ListRow, Screen } from '../../ui';
import { SyncProblemNotice } from '../account';
import { MORE_GROUPS, type ListedScreen } from './destinations';
import { useTranslate } from './translations';

function ScreenRow({ path, icon, color, label, useSummary }: ListedScreen): ReactNode {
  return (
    <ListRow
      hasChevron
      {...getLinkProps(path)}
      title={label[useLanguage()]}
      subtitle={useSummary()}
      leading={<IconTile icon={`${icon}-outline`} color={color} />}
    />
  );
}

export function MoreScreen(): ReactNode {
  return (
    <Screen title={useTranslate()('more')} level="tab">
      <SyncProblemNotice />
      {MORE_GROUPS.map((screens, index) => (
        <ListGroup key={index}>
          {screens.map((screen) => (
            <ScreenRow key={screen.path} {...screen} />
          ))}
        </ListGroup>
      ))}
    </Screen>
  );
}
