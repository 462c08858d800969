// The rest of JSI. The audio library calls none of it, and a version that does will fail here.
#define UNUSED override { throw JSINativeException(std::string("NodeRuntime lacks ") + __func__); }
Value evaluateJavaScript(const std::shared_ptr<const Buffer> &, const std::string &) UNUSED
std::shared_ptr<const PreparedJavaScript> prepareJavaScript(const std::shared_ptr<const Buffer> &, std::string) UNUSED
Value evaluatePreparedJavaScript(const std::shared_ptr<const PreparedJavaScript> &) UNUSED
void queueMicrotask(const Function &) UNUSED
bool drainMicrotasks(int) UNUSED
PointerValue *cloneSymbol(const PointerValue *) UNUSED
PointerValue *cloneBigInt(const PointerValue *) UNUSED
PropNameID createPropNameIDFromSymbol(const Symbol &) UNUSED
std::string symbolToString(const Symbol &) UNUSED
BigInt createBigIntFromInt64(int64_t) UNUSED
BigInt createBigIntFromUint64(uint64_t) UNUSED
bool bigintIsInt64(const BigInt &) UNUSED
bool bigintIsUint64(const BigInt &) UNUSED
uint64_t truncate(const BigInt &) UNUSED
String bigintToString(const BigInt &, int) UNUSED
HostFunctionType &getHostFunction(const Function &) UNUSED
bool isHostFunction(const Function &) const UNUSED
bool hasNativeState(const Object &) UNUSED
std::shared_ptr<NativeState> getNativeState(const Object &) UNUSED
void setNativeState(const Object &, std::shared_ptr<NativeState>) UNUSED
WeakObject createWeakObject(const Object &) UNUSED
Value lockWeakObject(const WeakObject &) UNUSED
bool strictEquals(const Symbol &, const Symbol &) const UNUSED
bool strictEquals(const BigInt &, const BigInt &) const UNUSED
bool strictEquals(const String &, const String &) const UNUSED
bool strictEquals(const Object &, const Object &) const UNUSED
bool instanceOf(const Object &, const Function &) UNUSED
#undef UNUSED
