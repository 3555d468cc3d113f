import { __iconNode as Baby } from 'lucide-react-native/icons/baby';
import { __iconNode as Banknote } from 'lucide-react-native/icons/banknote';
import { __iconNode as Bus } from 'lucide-react-native/icons/bus';
import { __iconNode as Carrot } from 'lucide-react-native/icons/carrot';
import { __iconNode as Coffee } from 'lucide-react-native/icons/coffee';
import { __iconNode as Fuel } from 'lucide-react-native/icons/fuel';
import { __iconNode as Gift } from 'lucide-react-native/icons/gift';
import { __iconNode as GraduationCap } from 'lucide-react-native/icons/graduation-cap';
import { __iconNode as HandHeart } from 'lucide-react-native/icons/hand-heart';
import { __iconNode as HeartPulse } from 'lucide-react-native/icons/heart-pulse';
import { __iconNode as House } from 'lucide-react-native/icons/house';
import { __iconNode as Lightbulb } from 'lucide-react-native/icons/lightbulb';
import { __iconNode as Package } from 'lucide-react-native/icons/package';
import { __iconNode as Plane } from 'lucide-react-native/icons/plane';
import { __iconNode as Shirt } from 'lucide-react-native/icons/shirt';
import { __iconNode as ShoppingBag } from 'lucide-react-native/icons/shopping-bag';
import { __iconNode as Smartphone } from 'lucide-react-native/icons/smartphone';
import { __iconNode as Sprout } from 'lucide-react-native/icons/sprout';
import { __iconNode as Store } from 'lucide-react-native/icons/store';
import { __iconNode as Tag } from 'lucide-react-native/icons/tag';
import { __iconNode as Tv } from 'lucide-react-native/icons/tv';
import { __iconNode as Users } from 'lucide-react-native/icons/users';
import { __iconNode as Utensils } from 'lucide-react-native/icons/utensils';
import { __iconNode as Wrench } from 'lucide-react-native/icons/wrench';

/** What a category can look like. */
export const PICTURES = {
  food: Utensils,
  transport: Bus,
  rent: House,
  bills: Lightbulb,
  shopping: ShoppingBag,
  health: HeartPulse,
  education: GraduationCap,
  supplies: Package,
  wages: Users,
  groceries: Carrot,
  tea: Coffee,
  fuel: Fuel,
  phone: Smartphone,
  clothes: Shirt,
  children: Baby,
  farm: Sprout,
  charity: HandHeart,
  travel: Plane,
  fun: Tv,
  salary: Banknote,
  sales: Store,
  services: Wrench,
  gifts: Gift,
  other: Tag,
};
