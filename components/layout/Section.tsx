import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Overline, Strong } from '@/components/ui/Text';

interface SectionProps {
  title: string;
  link?: { label: string; onPress: () => void; testID: string };
  className?: string;
  children: ReactNode;
}

export function Section({ title, link, className = '', children }: SectionProps): ReactElement {
  return (
    <View className={`gap-2 ${className}`}>
      <View className="-my-2 min-h-12 flex-row items-center justify-between gap-2">
        <Overline role="heading" aria-level={2} className="shrink">
          {title}
        </Overline>
        {link && (
          <Pressable
            role="button"
            onPress={link.onPress}
            testID={link.testID}
            className="min-h-12 min-w-12 max-w-[60%] justify-center active:opacity-60"
          >
            <Strong size="small" tone="primary" className="text-right">
              {link.label}
            </Strong>
          </Pressable>
        )}
      </View>
      {children}
    </View>
  );
}
