import {deriveAirframeId, formatAirframeName} from '../../records';
import type {ImportOptions} from '../importOptions';
import {parseSeatTags} from '../values/armySymbols';
import {RowError} from './RowError';

const SEAT_SUFFIX = /\((FS|BS)\)$/i;
const SIMULATOR_MODEL = /^2[A-Z]\d+[A-Z]*$/;

interface RowAirframe {
  id: string;
  name: string;
  /** The row names a simulator, and `name` is the airframe that it credits. */
  isSimulator: boolean;
  seatTags: string[];
}

/** Resolves the model cells of one file, and collects the questions that they raise. */
export class AirframeResolver {
  hasRowsWithoutAirframe = false;
  readonly simulatorModels = new Set<string>();
  private readonly cache = new Map<string, RowAirframe>();
  private readonly options: ImportOptions;
  private readonly isVerbatim: boolean;

  constructor(options: ImportOptions, isVerbatim: boolean) {
    this.options = options;
    this.isVerbatim = isVerbatim;
  }

  /** Throws a `RowError` while the question that `text` raises is unanswered. */
  resolveModel(text: string): RowAirframe {
    let airframe = this.cache.get(text);
    if (!airframe) {
      airframe = this.parseModel(text);
      this.cache.set(text, airframe);
    }
    return airframe;
  }

  private parseModel(text: string): RowAirframe {
    const seatMatch = this.isVerbatim ? null : SEAT_SUFFIX.exec(text);
    const model = text.slice(0, seatMatch?.index);
    const modelId = deriveAirframeId(model);
    const isSimulator = !this.isVerbatim && SIMULATOR_MODEL.test(modelId);

    let name = model;
    if (isSimulator) {
      name = this.getSimulatorAirframe(modelId);
    } else if (modelId === '') {
      name = this.getDefaultAirframe();
    }
    return {
      id: deriveAirframeId(name),
      name: formatAirframeName(name),
      isSimulator,
      seatTags: parseSeatTags(seatMatch?.[1] ?? ''),
    };
  }

  private getSimulatorAirframe(model: string): string {
    this.simulatorModels.add(model);
    const name = this.options.simulatorAirframes[model];
    if (!name) {
      throw new RowError({code: 'simulatorUnassigned', text: model});
    }
    return name;
  }

  private getDefaultAirframe(): string {
    this.hasRowsWithoutAirframe = true;
    if (!this.options.defaultAirframe) {
      throw new RowError({code: 'airframeMissing'});
    }
    return this.options.defaultAirframe;
  }
}
