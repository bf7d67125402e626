import {useTranslation} from 'react-i18next';
import {IconTile, RadioCard, Sheet} from '../../../shared/components';
import {selectBranchOperators} from '../../../store/directory/directory.selectors';
import {useAppSelector} from '../../../store/hooks';
import {selectOpenTasks} from '../../../store/tasks/tasks.selectors';

const TILE_SIZE = 38;

interface AssignSheetProps {
  assigneeId: string | null;
  onSelect(assigneeId: string | null): unknown;
  onClose(): void;
}

export function AssignSheet({assigneeId, onSelect, onClose}: AssignSheetProps) {
  const {t} = useTranslation();
  const operators = useAppSelector(selectBranchOperators);
  const openTasks = useAppSelector(selectOpenTasks);

  return (
    <Sheet isVisible title={t('tasks.assign.title')} onClose={onClose}>
      <RadioCard
        leading={
          <IconTile icon="people-outline" tone="other" size={TILE_SIZE} />
        }
        title={t('tasks.form.anyone')}
        isSelected={assigneeId === null}
        onPress={() => onSelect(null)}
      />
      {operators.map(({id, displayName, role}) => (
        <RadioCard
          key={id}
          leading={<IconTile icon="person-outline" size={TILE_SIZE} />}
          title={displayName}
          subtitle={t('tasks.assign.workload', {
            role: t(`domain.role.${role}`),
            count: openTasks.filter(task => task.assigneeId === id).length,
          })}
          isSelected={assigneeId === id}
          onPress={() => onSelect(id)}
        />
      ))}
    </Sheet>
  );
}
