import { radii, SwitchRow, useIsReducedMotion } from '@orbitling/ui';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlushListGroup } from '../../../../components/FlushListGroup';
import { Illustration } from '../../../../components/Illustration';
import { PanelColumns } from '../../../../components/scene/PanelColumns';
import { CARGO_ASSETS, CARGO_IDS, PAINT_COLORS, PAINT_IDS } from '../../design.constants';
import { builderMessages as messages } from '../builder.messages';
import type { BuilderModel } from '../useBuilder';
import { DesignSliders } from './DesignSliders';
import { StagePicker } from './StagePicker';
import { SwatchPicker } from './SwatchPicker';

export function DesignControls({ builder }: { builder: BuilderModel }): ReactElement {
  const { design, options, onChangeDesign, onChangeOptions } = builder;
  const isReducedMotion = useIsReducedMotion();
  // A Slider reads its spoken value on mount, and a hint can change the design while this screen is covered.
  const slidersKey = String(useIsFocused());
  const performanceControls = (
    <>
      <StagePicker stageCount={design.stageCount} onChange={(stageCount) => onChangeDesign({ stageCount })} />
      <DesignSliders key={slidersKey} builder={builder} />
    </>
  );
  return (
    <PanelColumns leading={performanceControls}>
      <SwatchPicker
        label={messages.paint}
        ids={PAINT_IDS}
        names={messages.paints}
        selectedId={options.paintId}
        renderSwatch={(paintId) => <View style={[styles.paint, { backgroundColor: PAINT_COLORS[paintId] }]} />}
        onSelect={(paintId) => onChangeOptions({ paintId })}
      />
      <SwatchPicker
        label={messages.cargo}
        ids={CARGO_IDS}
        names={messages.cargoNames}
        selectedId={design.cargoId}
        renderSwatch={(cargoId) => <Illustration asset={CARGO_ASSETS[cargoId]} size={44} />}
        onSelect={(cargoId) => onChangeDesign({ cargoId })}
      />
      <FlushListGroup>
        {design.stageCount > 1 && (
          <SwitchRow
            title={messages.manualStaging}
            detail={messages.manualStagingDetail}
            isOn={options.isStagingManual}
            onChange={(isStagingManual) => onChangeOptions({ isStagingManual })}
          />
        )}
        {!isReducedMotion && (
          <SwitchRow
            title={messages.stepByStep}
            detail={messages.stepByStepDetail}
            isOn={options.isStepByStep}
            onChange={(isStepByStep) => onChangeOptions({ isStepByStep })}
          />
        )}
      </FlushListGroup>
    </PanelColumns>
  );
}

const styles = StyleSheet.create({
  paint: { width: 32, height: 32, borderRadius: radii.pill },
});
