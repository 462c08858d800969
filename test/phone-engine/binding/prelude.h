// Headers that the phones' standard library includes by the way, and GCC's does not.
#include <algorithm>
#include <cmath>
#include <cstring>
#include <functional>
#include <mutex>
#include <stdexcept>
#include <utility>
