import { type Action, useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { sharePriceBookCsv } from '../../services/priceBookFiles';
import { selectSettings, selectShopRates } from '../../store/selectors/shopSelectors';

export function usePriceBookExport(): Action<[]> {
  const services = useServices();
  const rates = useAppSelector(selectShopRates);
  const { memberDiscountPct } = useAppSelector(selectSettings);
  return useAction(() => sharePriceBookCsv(services, rates, memberDiscountPct));
}
