import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type NativeScrollEvent, type TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import type { TonedIcon } from '../../constants/icons';
import { fontScaleLimits, spacing } from '../../constants/theme';
import { sheetSectionNames, type SheetSectionName } from '../../domain/sheets';
import type { Sheet } from '../../schemas/api';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { MarkdownText } from '../MarkdownText';
import { ProvenanceFooter } from '../ProvenanceFooter';
import { Screen } from '../Screen';
import { TitleBar } from '../TitleBar';
import { BookmarkButton } from './BookmarkButton';
import { NoteEditor } from './NoteEditor';
import { SectionJumpBar } from './SectionJumpBar';
import { SheetSection } from './SheetSection';
import { SheetTitle } from './SheetTitle';

const JUMP_BAR_CHILD_INDEX = 1;
/** The scroll offset at which the first line of the title has left the view. */
const TITLE_SCROLL_DISTANCE = 52;

const sectionIcons: Record<SheetSectionName, TonedIcon> = {
  pathophysiology: { icon: 'bulb', tone: 'info' },
  keyPoints: { icon: 'key', tone: 'brand' },
  redFlags: { icon: 'flag', tone: 'danger' },
  courseOfAction: { icon: 'footsteps', tone: 'success' },
};

interface Props {
  sheet: Sheet;
  onBack: () => void;
}

export function SheetReader({ sheet, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const animated = !useReducedMotion();
  const { fontScale } = useWindowDimensions();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const noteInputRef = useRef<TextInput>(null);
  const noteTopRef = useRef(0);
  const sectionTopsRef = useRef(new Map<SheetSectionName, number>());
  const [jumpBarHeight, setJumpBarHeight] = useState(0);
  const [activeSection, setActiveSection] = useState<SheetSectionName>('pathophysiology');
  const [isTitleHidden, setIsTitleHidden] = useState(false);

  function getScrollOffset(name: SheetSectionName): number {
    return (sectionTopsRef.current.get(name) ?? 0) - jumpBarHeight;
  }

  function focusNote(): void {
    scrollRef.current?.scrollTo({ y: noteTopRef.current - jumpBarHeight, animated: false });
    noteInputRef.current?.focus();
  }

  function handleScroll({ contentOffset }: NativeScrollEvent): void {
    const reachedSection = sheetSectionNames.findLast(
      (name) => getScrollOffset(name) <= contentOffset.y + spacing.xxl,
    );
    setActiveSection(reachedSection ?? 'pathophysiology');
    setIsTitleHidden(contentOffset.y > TITLE_SCROLL_DISTANCE);
  }

  return (
    <Screen
      scrollRef={scrollRef}
      stickyHeaderIndices={[JUMP_BAR_CHILD_INDEX]}
      onScroll={(event) => handleScroll(event.nativeEvent)}
      header={
        <TitleBar
          onBack={onBack}
          actions={
            <>
              <IconButton
                icon="create-outline"
                label={t('sheets.note.write')}
                onPress={focusNote}
              />
              <BookmarkButton sheetId={sheet.id} />
            </>
          }
        >
          {isTitleHidden && (
            <AppText
              aria-hidden
              variant="bodyStrong"
              numberOfLines={fontScale > 1 ? 1 : 2}
              maxFontSizeMultiplier={fontScaleLimits.fixedArea}
            >
              {sheet.title}
            </AppText>
          )}
        </TitleBar>
      }
    >
      <SheetTitle sheet={sheet} />
      <SectionJumpBar
        activeSection={activeSection}
        onSelect={(name) => scrollRef.current?.scrollTo({ y: getScrollOffset(name), animated })}
        onLayout={(event) => setJumpBarHeight(event.nativeEvent.layout.height)}
      />
      {sheetSectionNames.map((name) => (
        <SheetSection
          key={name}
          {...sectionIcons[name]}
          title={t(`sheets.sections.${name}`)}
          onLayout={(event) => sectionTopsRef.current.set(name, event.nativeEvent.layout.y)}
        >
          <MarkdownText>{sheet[name]}</MarkdownText>
        </SheetSection>
      ))}
      <View onLayout={(event) => (noteTopRef.current = event.nativeEvent.layout.y)}>
        <NoteEditor sheetId={sheet.id} inputRef={noteInputRef} />
      </View>
      <ProvenanceFooter item={sheet} title={sheet.title} />
    </Screen>
  );
}
