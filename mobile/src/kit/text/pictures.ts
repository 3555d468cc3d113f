import Baby from 'lucide-react-native/icons/baby';
import Banknote from 'lucide-react-native/icons/banknote';
import Bus from 'lucide-react-native/icons/bus';
import Carrot from 'lucide-react-native/icons/carrot';
import Coffee from 'lucide-react-native/icons/coffee';
import Fuel from 'lucide-react-native/icons/fuel';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Package from 'lucide-react-native/icons/package';
import Plane from 'lucide-react-native/icons/plane';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sprout from 'lucide-react-native/icons/sprout';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import Tv from 'lucide-react-native/icons/tv';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';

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
