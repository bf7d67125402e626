import {Card} from './Card';
import {Icon} from './Icon';
import {ListRow, type ListRowProps} from './ListRow';

interface LinkCardProps extends ListRowProps {
  onPress(): unknown;
}

/** A card with one row that opens something. */
export function LinkCard({onPress, trailing, ...rowProps}: LinkCardProps) {
  return (
    <Card
      accessibilityLabel={[rowProps.title, rowProps.subtitle]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    >
      <ListRow
        {...rowProps}
        trailing={
          trailing ?? (
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          )
        }
      />
    </Card>
  );
}
