import type {ReactNode} from 'react';
import {Glyph, type GlyphName} from '../Glyph';

interface PanelSectionProps {
  iconName: GlyphName;
  title: string;
  children: ReactNode;
}

export function PanelSection({iconName, title, children}: PanelSectionProps) {
  return (
    <section aria-label={title}>
      <h2>
        <Glyph name={iconName} />
        {title}
      </h2>
      {children}
    </section>
  );
}
