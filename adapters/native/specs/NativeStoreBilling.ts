// The codegen spec of the Turbo Native Module in ios/StoreBilling. See StoreBilling in ../../types.
import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<{ productId: string; displayPrice: string }[]>;
  getActiveSubscriptions(): Promise<{ productId: string; expiresAtMs?: number }[]>;
  purchaseProduct(productId: string): Promise<string>;
  restorePurchases(): Promise<void>;
  readonly onSubscriptionsChanged: CodegenTypes.EventEmitter<void>;
}

/** Null on Android, which has no implementation. */
export default TurboModuleRegistry.get<Spec>('NativeStoreBilling');
