import { useSyncExternalStore } from 'react';
import { Observable } from '../../data/observable';

/** One thing that the browser has told the app. */
export class Fact<Value> extends Observable {
  constructor(private value: Value) {
    super();
  }

  readonly get = (): Value => this.value;

  readonly set = (value: Value): void => {
    this.value = value;
    this.notify();
  };
}

export const useFact = <Value>(fact: Fact<Value>): Value => useSyncExternalStore(fact.subscribe, fact.get);
